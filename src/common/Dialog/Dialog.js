import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {Overlay} from 'common/Overlay/Overlay';
import {OverlayScrollView} from 'common/Overlay/OverlayScrollView';
import {OverlayTitle} from 'common/Overlay/OverlayTitle';
import {useLayout} from 'hooks/useLayout';
import {READING_WIDTH} from 'theme/tokens';
import {useStyles} from './styles';

const MAX_INLINE_ACTION_COUNT = 1;

/**
 * An Overlay with a title. With `actions` (Button props, the main one first) it
 * adds Cancel; without, it has a Close button. The children scroll, unless
 * `isFullHeight` says that they hold their own list. In a short window a form has
 * the buttons beside the title, which leaves a field room above the keyboard.
 */
export const Dialog = ({
  title,
  message,
  actions,
  children,
  ...overlayProps
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {onClose, isFullHeight, width} = overlayProps;
  const {isCompact, isShort, isLargeText} = useLayout();
  const hasManyActions = actions?.length > MAX_INLINE_ACTION_COUNT;
  const isWide = isShort || (!isCompact && width >= READING_WIDTH);
  const isStacked = hasManyActions && !isWide;
  const hasHeaderActions = isShort && !hasManyActions && Boolean(children);
  const buttons = actions && [
    ...actions,
    {label: t('common.cancel'), onPress: onClose},
  ];
  const getInlineStyle = index => {
    if (isLargeText) {
      return styles.wrappingButton;
    }
    const isOnlyAction = actions.length === 1 && index === 0;
    return isOnlyAction ? styles.onlyActionButton : styles.inlineButton;
  };
  const renderButtons = isInline =>
    buttons.map((button, index) => (
      <Button
        key={button.label}
        style={isInline && getInlineStyle(index)}
        {...button}
      />
    ));

  return (
    <Overlay label={title} {...overlayProps}>
      <View style={styles.header}>
        <OverlayTitle variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </OverlayTitle>
        {!actions && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
        {buttons && hasHeaderActions && (
          <View style={styles.headerActions}>{renderButtons(false)}</View>
        )}
      </View>
      {isFullHeight ? (
        <View style={styles.fullHeightBody}>{children}</View>
      ) : (
        <OverlayScrollView contentContainerStyle={styles.body}>
          {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
          {children}
        </OverlayScrollView>
      )}
      {buttons && !hasHeaderActions && (
        <View style={[styles.actions, !isStacked && styles.inlineActions]}>
          {renderButtons(!isStacked)}
        </View>
      )}
    </Overlay>
  );
};
