import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import licenses from 'assets/generated/licenses';
import {AppText} from 'common/AppText/AppText';
import {Dialog} from 'common/Dialog/Dialog';
import {Icon} from 'common/Icon/Icon';
import {ListRow} from 'common/List/ListRow';
import {useStyles} from '../styles';

const LicenseRow = ({license: {name, licenseName, textIndex}}) => {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = licenses.texts[textIndex];
  const expansionProps = text && {
    'aria-expanded': isExpanded,
    trailing: <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View>
      <ListRow
        title={name}
        subtitle={licenseName}
        style={styles.licenseRow}
        {...expansionProps}
      />
      {isExpanded && (
        <AppText
          selectable
          variant="small"
          color="textMuted"
          style={styles.licenseRow}>
          {text}
        </AppText>
      )}
    </View>
  );
};

export const LicensesDialog = dialogProps => {
  const {t} = useTranslation();
  return (
    <Dialog
      isFullHeight
      width={600}
      title={t('settings.licenses')}
      {...dialogProps}>
      <FlatList
        data={licenses.packages}
        initialNumToRender={12}
        keyExtractor={({name}) => name}
        renderItem={({item}) => <LicenseRow license={item} />}
      />
    </Dialog>
  );
};
