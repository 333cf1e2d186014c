import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';

import {IconButton} from '@/components/ui';

import {TextField, type TextFieldProps} from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'defaultValue' | 'placeholder' | 'autoFocus' | 'className'
> {
  onChangeText(text: string): void;
}

export function SearchField({
  defaultValue = '',
  onChangeText,
  ...props
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState(defaultValue);

  function changeText(text: string): void {
    setSearchText(text);
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    changeText('');
  }

  return (
    <TextField
      ref={inputRef}
      label={t('common.search')}
      isLabelHidden
      role="searchbox"
      icon={Search}
      returnKeyType="search"
      autoCapitalize="none"
      defaultValue={searchText}
      onChangeText={changeText}
      trailing={
        searchText !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearSearch')}
            variant="plain"
            className="-mr-3"
            onPress={clearText}
          />
        )
      }
      {...props}
    />
  );
}
