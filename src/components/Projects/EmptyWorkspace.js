import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from 'common/Button/Button';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {Logo} from 'common/Logo/Logo';
import {ROUTES} from 'navigation/routes';
import {destinationRequested} from 'store/layout/layoutSlice';
import {useStyles} from './styles';

export const EmptyWorkspace = ({mainAction, otherActions}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();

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
      <Button
        variant="plain"
        icon="book-open-page-variant-outline"
        label={t('docs.readGuide')}
        onPress={() =>
          dispatch(
            destinationRequested({route: ROUTES.docs, itemId: 'project'}),
          )
        }
      />
    </EmptyState>
  );
};
