import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={200}
      value={value}
      onChangeText={onChange}
      after={
        value !== '' && (
          <IconButton bare icon="x" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
