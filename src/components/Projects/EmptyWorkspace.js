import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Logo} from 'common/Logo/Logo';
import {useStyles} from './styles';

export const EmptyWorkspace = ({mainAction, otherActions}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <EmptyState
      illustration={<Logo hasTile size={96} />}
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}>
      <View style={styles.emptyActions}>
        <Button
          variant="primary"
          style={styles.emptyMainAction}
          {...mainAction}
        />
        {[...otherActions].reverse().map(action => (
          <Button
            key={action.label}
            style={styles.emptyOtherAction}
            {...action}
          />
        ))}
      </View>
    </EmptyState>
  );
};
