const SCREENS = {
  360: { height: 640, columns: 5, rows: 2, scale: 1 },
  390: { height: 844, columns: 5, rows: 2, scale: 1 },
  1280: { height: 800, columns: 3, rows: 3, scale: 0.5 },
};

const USUAL =
  'en-390-light,en-360-light,en-1280-light,en-1280-dark,en-360-dark,en-390-dark,es-360-light';

export const VARIANTS = (process.env.VARIANTS ?? USUAL).split(',').map((name) => {
  const parts = /^(en|es)-(360|390|1280)-(light|dark)$/.exec(name);
  if (!parts) throw new Error(`"${name}" is not a variant. Write them like ${USUAL}.`);
  const [, language, width, colorScheme] = parts;
  return { name, language, colorScheme, width: Number(width), ...SCREENS[width] };
});

export const LOCALES = { en: 'en-GB', es: 'es-ES' };
