import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Touchable} from 'common/Touchable/Touchable';
import {MAX_BAR_FONT_SCALE} from 'theme/tokens';
import {useStyles} from './styles';

/** The heading of a column: a tab for each of `viewIds`, and then `children`. */
export const ViewTabs = ({viewIds, activeId, onChange, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasChoice = viewIds.length > 1;

  const renderTitle = viewId => (
    <View
      key={viewId}
      style={[
        styles.viewLabel,
        hasChoice && viewId === activeId && styles.activeViewLabel,
      ]}>
      <AppText
        variant="caption"
        weight="semiBold"
        color={hasChoice && viewId === activeId ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={!hasChoice && styles.capitals}>
        {t(`run.${viewId}`)}
      </AppText>
    </View>
  );
  const renderTab = viewId => (
    <Touchable
      key={viewId}
      role="tab"
      label={t(`run.${viewId}`)}
      aria-selected={viewId === activeId}
      style={styles.viewTab}
      onPress={() => onChange(viewId)}>
      {renderTitle(viewId)}
    </Touchable>
  );

  return (
    <View style={styles.sectionHeader}>
      {hasChoice ? (
        <ScrollView
          horizontal
          role="tablist"
          aria-label={t('run.views')}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always">
          {viewIds.map(renderTab)}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{renderTitle(activeId)}</View>
      )}
      {children}
    </View>
  );
};
