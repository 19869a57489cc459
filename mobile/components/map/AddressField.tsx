import { pinOf, type AddressMatch, type Point } from '@tallyrun/contract';
import { useEffect, useRef, useState } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { Button, InputBox, Row, RowGroup } from '@/components/ui';
import { SPACE } from '@/constants/theme';
import { useAddressMatches, useMapSource } from '@/hooks/maps.hooks';
import { useOnline } from '@/hooks/read.hooks';
import { useHasStreets } from './MapSurface';
import { StreetMap } from './StreetMap';

const MOST_SUGGESTIONS = 4;

interface AddressFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The form's value that holds the pin: a `Point`, or null. */
  pinName: Path<Values>;
  placeholder?: string;
}

/** An address and its pin. Only an exact match, a chosen house or the user's hand sets the pin. */
export function AddressField<Values extends FieldValues>({
  control,
  name,
  pinName,
  placeholder,
  ...labelling
}: AddressFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref: register, value: text, onChange: setText, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const { value: pinValue, onChange: setPin } = useController({ control, name: pinName }).field;
  const pin = pinValue as Point | null;
  const input = useRef<TextInput>(null);
  const online = useOnline();
  const hasStreets = useHasStreets();
  const hasAddresses = Boolean(useMapSource()?.tiles);
  // An open map stays while the address is retyped, so the form does not jump.
  const [pinning, setPinning] = useState<'by_text' | 'on_map' | 'declined'>('by_text');
  const mapShown = pin !== null || pinning === 'on_map';

  const { matches, current } = useAddressMatches(pin || pinning === 'declined' ? '' : text);
  const exact = current ? matches.find((match) => match.exact) : undefined;
  useEffect(() => {
    if (exact) setPin(pinOf(exact));
  }, [exact, setPin]);

  function retype(typed: string) {
    setText(typed);
    setPin(null);
    setPinning(mapShown && hasStreets ? 'on_map' : 'by_text');
  }

  function choose(match: AddressMatch) {
    if (match.kind === 'street') {
      retype(`${match.street} `);
      input.current?.focus();
    } else {
      setText(match.label);
      setPin(pinOf(match));
      Keyboard.dismiss();
    }
  }

  function removePin() {
    setPin(null);
    setPinning('declined');
  }

  function advice() {
    if (pin) return hasStreets ? t('map.hints.pinned') : undefined;
    if (!online) return t('map.hints.offline');
    if (matches.length > 0) return t('map.hints.choose');
    return current && hasAddresses ? t('map.hints.notFound') : undefined;
  }

  return (
    <View style={styles.field}>
      <FieldFrame {...labelling} hint={advice() ?? labelling.hint} error={error}>
        <InputBox
          ref={(box) => {
            register(box);
            input.current = box;
          }}
          aria-label={labelling.label}
          icon="map-pin"
          placeholder={placeholder}
          autoComplete="off"
          autoCorrect={false}
          autoCapitalize="words"
          invalid={error !== undefined}
          value={text}
          onChangeText={retype}
          onBlur={onBlur}
        />
      </FieldFrame>
      {matches.length > 0 && !exact && <Suggestions matches={matches} onChoose={choose} />}
      {mapShown && (
        <StreetMap
          label={t('map.pinMap')}
          height={210}
          subject={text}
          caption={pin ? undefined : t('map.hints.placing')}
          pin={{ point: pin, near: matches[0], onMove: setPin }}
        />
      )}
      {pin && <Button {...LINK} icon="x" label={t('map.removePin')} onPress={removePin} />}
      {!mapShown && hasStreets && (
        <Button
          {...LINK}
          icon="crosshair"
          label={t('map.placePin')}
          onPress={() => setPinning('on_map')}
        />
      )}
    </View>
  );
}

interface SuggestionsProps {
  matches: AddressMatch[];
  onChoose: (match: AddressMatch) => void;
}

function Suggestions({ matches, onChoose }: SuggestionsProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('map.suggestions')}>
      <RowGroup>
        {matches.slice(0, MOST_SUGGESTIONS).map((match) => (
          <Row
            key={`${match.label} ${match.lat}`}
            title={match.label}
            {...(match.kind === 'street'
              ? { icon: 'map', tone: 'neutral', detail: t('map.addNumber') }
              : { icon: 'map-pin' })}
            chevron={false}
            onPress={() => onChoose(match)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  link: { alignSelf: 'flex-start' },
});

const LINK = { kind: 'link', compact: true, style: styles.link } as const;
