import {FlashList} from '@shopify/flash-list';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {useFollowEnd} from 'hooks/useFollowEnd';
import {useOverlayState} from 'hooks/useOverlayState';
import {MAX_SCROLLBACK_ROWS} from 'services/shell/screen/scrollbackRows';
import {
  selectIsScrollbackTruncated,
  selectTerminalRows,
} from 'store/terminal/terminalSelectors';
import {linkOpenRequested} from 'store/terminal/terminalSlice';
import {RowMenu} from './RowMenu';
import {ScrollbackRow} from './ScrollbackRow';
import {useStyles} from './styles';
import {useTerminalFont} from './useTerminalFont';

const getRowKey = row => String(row.id);

const TruncationNotice = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <AppText variant="small" color="textMuted" style={styles.row}>
      {t('terminal.truncated', {
        limit: MAX_SCROLLBACK_ROWS.toLocaleString('en'),
      })}
    </AppText>
  );
};

/** A tap opens the row's link, or else calls `onFocusInput`. */
export const ScrollbackList = ({onFocusInput}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const rows = useSelector(selectTerminalRows);
  const isTruncated = useSelector(selectIsScrollbackTruncated);
  const {textStyle} = useTerminalFont();
  const menu = useOverlayState();
  const {isFollowing, followEnd, scrollViewProps} = useFollowEnd();
  const commandId = rows.at(-1)?.commandId;

  useEffect(followEnd, [followEnd, commandId]);

  const handlePress = useCallback(
    link => (link ? dispatch(linkOpenRequested(link)) : onFocusInput()),
    [dispatch, onFocusInput],
  );
  const renderRow = useCallback(
    ({item}) => (
      <ScrollbackRow
        row={item}
        textStyle={textStyle}
        onPress={handlePress}
        onOpenMenu={menu.open}
      />
    ),
    [textStyle, handlePress, menu.open],
  );

  return (
    <View role="log" aria-label={t('terminal.output')} style={styles.fill}>
      <FlashList
        role="list"
        tabIndex={0}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={isTruncated ? TruncationNotice : null}
        contentContainerStyle={styles.listContent}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={{disabled: isFollowing}}
        {...scrollViewProps}
      />
      {!isFollowing && (
        <IconButton
          icon="arrow-down"
          label={t('terminal.scrollToEnd')}
          style={styles.scrollButton}
          onPress={followEnd}
        />
      )}
      {menu.subject && <RowMenu menu={menu} rows={rows} />}
    </View>
  );
};
