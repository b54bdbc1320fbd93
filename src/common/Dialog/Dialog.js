import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from 'common/AppText/AppText';
import {Button} from 'common/Button/Button';
import {IconButton} from 'common/Button/IconButton';
import {Overlay} from 'common/Overlay/Overlay';
import {OverlayTitle} from 'common/Overlay/OverlayTitle';
import {useLayout} from 'hooks/useLayout';
import {useStyles} from './styles';

const MAX_INLINE_ACTION_COUNT = 1;

/**
 * An Overlay with a title. With `actions` (Button props, the main one first) it
 * adds Cancel; without, it has a Close button. The children scroll, unless
 * `isFullHeight` says that they hold their own list. A short window has the
 * buttons beside the title, which leaves a field room above the keyboard.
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
  const {onClose, isFullHeight} = overlayProps;
  const {isShort, isLargeText} = useLayout();
  const hasManyActions = actions?.length > MAX_INLINE_ACTION_COUNT;
  const isStacked = hasManyActions && !isShort;
  const hasHeaderActions = isShort && !hasManyActions;
  const inlineButtonStyle = isLargeText
    ? styles.wrappingButton
    : styles.inlineButton;
  const buttons = actions && [
    ...actions,
    {label: t('common.cancel'), onPress: onClose},
  ];
  const renderButtons = style =>
    buttons.map(button => (
      <Button key={button.label} style={style} {...button} />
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
          <View style={styles.headerActions}>{renderButtons()}</View>
        )}
      </View>
      {isFullHeight ? (
        <View style={styles.fullHeightBody}>{children}</View>
      ) : (
        <ScrollView
          style={styles.scrollView}
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="always">
          {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
          {children}
        </ScrollView>
      )}
      {buttons && !hasHeaderActions && (
        <View style={[styles.actions, !isStacked && styles.inlineActions]}>
          {renderButtons(!isStacked && inlineButtonStyle)}
        </View>
      )}
    </Overlay>
  );
};
