import {useTranslation} from 'react-i18next';
import {IconButton} from 'common/Button/IconButton';
import {TextField} from './TextField';

export const SearchField = ({label, value, onChangeText, ...fieldProps}) => {
  const {t} = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      label={t('common.clearSearch')}
      onPress={() => onChangeText('')}
    />
  );

  return (
    <TextField
      isLabelHidden
      icon="magnify"
      label={label}
      placeholder={label}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={value !== '' && clearButton}
      {...fieldProps}
    />
  );
};
