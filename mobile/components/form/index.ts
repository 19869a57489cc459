// All of these are in a browser's first load, so `PhotoField` and its camera are imported apart.
export * from './AttachTile';
export * from './ChoiceField';
export * from './DateField';
export * from './DateInput';
export * from './FieldFrame';
export * from './FieldLink';
export * from './LocaleFields';
export * from './MethodField';
export * from './NoteField';
export * from './NumberFields';
export * from './Select';
export * from './TextField';
