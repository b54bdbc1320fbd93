import {View} from 'react-native';
import {Dialog} from 'common/Dialog/Dialog';
import {useLayout} from 'hooks/useLayout';
import {useStyles} from './styles';

/**
 * Shows `detail` beside the children, or in the compact layout in a sheet that
 * `isSheetVisible` opens. The detail gets the wider column unless `isListWide`.
 */
export const DetailLayout = ({
  detail,
  sheetTitle,
  isSheetVisible,
  onCloseSheet,
  isListWide = false,
  children,
}) => {
  const styles = useStyles();
  const {isCompact} = useLayout();
  const [listStyle, detailStyle] = isListWide
    ? [styles.wideColumn, styles.narrowColumn]
    : [styles.narrowColumn, styles.wideColumn];

  return (
    <View style={styles.split}>
      <View style={isCompact ? styles.onlyColumn : listStyle}>{children}</View>
      {isCompact ? (
        <Dialog
          isFullHeight
          title={sheetTitle}
          isVisible={isSheetVisible}
          onClose={onCloseSheet}>
          {detail}
        </Dialog>
      ) : (
        <View style={[detailStyle, styles.detailColumn]}>{detail}</View>
      )}
    </View>
  );
};
