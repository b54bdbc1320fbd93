import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {PROVIDERS} from 'services/ai/providers';
import {withOpacity} from 'theme/tokens';
import {useTheme} from 'theme/useTheme';
import {useStyles} from './styles';

const MONOGRAM_COLORS = [
  'keyword',
  'string',
  'function',
  'number',
  'type',
  'punctuation',
  'property',
];

export const formatMaskedKey = account => `••••••••${account.keySuffix}`;

const Monogram = ({provider}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const color =
    colors.syntax[
      MONOGRAM_COLORS[PROVIDERS.indexOf(provider) % MONOGRAM_COLORS.length]
    ];
  return (
    <View
      aria-hidden
      style={[styles.monogram, {backgroundColor: withOpacity(color, 0.13)}]}>
      <AppText
        variant="label"
        weight="semiBold"
        allowFontScaling={false}
        style={{color}}>
        {provider.name[0]}
      </AppText>
    </View>
  );
};

function describeAccount(provider, account) {
  const maskedKey = formatMaskedKey(account);
  return account.baseUrl === provider.baseUrl
    ? maskedKey
    : `${maskedKey} · ${new URL(account.baseUrl).host}`;
}

export const ProviderRow = ({provider, account, onPress}) => {
  const {t} = useTranslation();

  return (
    <ListRow
      hasChevron
      title={provider.name}
      subtitle={account && describeAccount(provider, account)}
      leading={<Monogram provider={provider} />}
      value={!account && t('assistant.providers.addKey')}
      trailing={
        account && <Icon name="check-circle" size={18} color="success" />
      }
      onPress={onPress}
    />
  );
};
