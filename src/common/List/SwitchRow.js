import {Switch} from 'react-native';
import {useTheme} from 'theme/useTheme';
import {ListRow} from './ListRow';

export const SwitchRow = ({
  title,
  value,
  disabled,
  onValueChange,
  ...rowProps
}) => {
  const {colors} = useTheme();
  const control = (
    <Switch
      aria-label={title}
      value={value}
      disabled={disabled}
      hitSlop={12}
      trackColor={{false: colors.railText, true: colors.accentFill}}
      thumbColor={colors.onAccent}
      activeThumbColor={colors.onAccent}
      onValueChange={onValueChange}
    />
  );
  return <ListRow title={title} trailing={control} {...rowProps} />;
};
