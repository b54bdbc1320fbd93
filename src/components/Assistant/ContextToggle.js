import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {Chip} from 'common/Chip/Chip';
import {Dialog} from 'common/Dialog/Dialog';
import {Touchable} from 'common/Touchable/Touchable';
import {useOverlayState} from 'hooks/useOverlayState';
import {selectIsContextIncluded} from 'store/assistant/assistantSelectors';
import {contextToggled} from 'store/assistant/assistantSlice';
import {MAX_BAR_FONT_SCALE, READING_WIDTH} from 'theme/tokens';
import {formatAttachment} from './formatAttachment';
import {Notice} from './Notice';
import {useStyles} from './styles';

const useIsIncluded = context =>
  useSelector(state => selectIsContextIncluded(state, context));

export const ContextNotices = ({context}) => {
  const {t} = useTranslation();
  const isIncluded = useIsIncluded(context);
  return (
    <>
      {context.isSensitive && (
        <Notice
          icon="shield-key-outline"
          color={isIncluded ? 'warning' : 'textMuted'}>
          {t(
            isIncluded
              ? 'assistant.contextSensitiveIncluded'
              : 'assistant.contextSensitive',
          )}
        </Notice>
      )}
      {context.isCut && isIncluded && (
        <Notice icon="content-cut">{t('assistant.contextCut')}</Notice>
      )}
    </>
  );
};

const ContextText = ({context}) => {
  const styles = useStyles();
  return (
    <FlatList
      data={context.text.split('\n')}
      initialNumToRender={40}
      contentContainerStyle={styles.dialogInset}
      ListHeaderComponent={<Notice icon="paperclip">{context.path}</Notice>}
      ListHeaderComponentStyle={styles.contextHeader}
      renderItem={({item: line}) => (
        <AppText variant="code">{line || ' '}</AppText>
      )}
    />
  );
};

/** The include switch, and the name and lines of what it includes, which a tap shows in full. */
export const ContextToggle = ({context}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isIncluded = useIsIncluded(context);
  const preview = useOverlayState();
  const label = t(
    context.isSelection
      ? 'assistant.includeSelection'
      : 'assistant.includeFile',
  );
  const attachment = formatAttachment(context);
  const toggleContext = () =>
    dispatch(
      contextToggled({
        isIncluded: !isIncluded,
        sensitivePath: context.isSensitive ? context.path : null,
      }),
    );

  return (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        label={label}
        style={styles.barTarget}
        onPress={toggleContext}>
        <Chip
          label={label}
          icon={isIncluded ? 'check' : 'plus'}
          color={isIncluded ? 'accentText' : 'textMuted'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={[styles.contextChip, isIncluded && styles.includedChip]}
        />
      </Touchable>
      {isIncluded && (
        <Touchable
          label={attachment}
          accessibilityHint={t('assistant.contextTitle')}
          style={[styles.barTarget, styles.filling]}
          onPress={() => preview.open()}>
          <AppText
            variant="caption"
            weight="regular"
            color="textMuted"
            numberOfLines={2}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {attachment}
          </AppText>
        </Touchable>
      )}
      <Dialog
        isFullHeight
        title={t('assistant.contextTitle')}
        width={READING_WIDTH}
        isVisible={preview.isVisible}
        onClose={preview.close}>
        <ContextText context={context} />
      </Dialog>
    </>
  );
};
