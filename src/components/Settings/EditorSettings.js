import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from 'common/AppText/AppText';
import {IconButton} from 'common/Button/IconButton';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {SwitchRow} from 'common/List/SwitchRow';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {SegmentedControl} from 'common/SegmentedControl/SegmentedControl';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from 'services/settings/fontSizes';
import {TAB_WIDTHS} from 'services/settings/settingsSchema';
import {selectSettings} from 'store/settings/settingsSelectors';
import {settingsChanged} from 'store/settings/settingsSlice';
import {CodePreview} from './CodePreview';
import {useStyles} from './styles';

const FontSizeStepper = ({fontSize, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        color="text"
        label={t('commands.decreaseFontSize')}
        disabled={fontSize <= MIN_FONT_SIZE}
        onPress={() => onChange(fontSize - 1)}
      />
      <AppText aria-live="polite" weight="semiBold" style={styles.stepperValue}>
        {fontSize}
      </AppText>
      <IconButton
        icon="plus"
        color="text"
        label={t('commands.increaseFontSize')}
        disabled={fontSize >= MAX_FONT_SIZE}
        onPress={() => onChange(fontSize + 1)}
      />
    </View>
  );
};

export const EditorSettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const createSetter = name => value =>
    dispatch(settingsChanged({[name]: value}));

  const tabWidthControl = (
    <SegmentedControl
      label={t('settings.tabWidth')}
      options={TAB_WIDTHS.map(width => ({value: width, label: String(width)}))}
      value={settings.tabWidth}
      onChange={createSetter('tabWidth')}
    />
  );

  return (
    <ScrollPage>
      <ListGroup footer={t('settings.tabWidthHint')}>
        <ListRow
          title={t('settings.fontSize')}
          trailing={
            <FontSizeStepper
              fontSize={settings.fontSize}
              onChange={createSetter('fontSize')}
            />
          }
        />
        <SwitchRow
          title={t('settings.wordWrap')}
          value={settings.wordWrap}
          onValueChange={createSetter('wordWrap')}
        />
        <ListRow title={t('settings.tabWidth')} trailing={tabWidthControl} />
      </ListGroup>
      <ListGroup>
        <SwitchRow
          title={t('settings.autosave')}
          subtitle={t('settings.autosaveHint')}
          value={settings.autosave}
          onValueChange={createSetter('autosave')}
        />
      </ListGroup>
      <ListGroup title={t('settings.preview')}>
        <CodePreview settings={settings} />
      </ListGroup>
    </ScrollPage>
  );
};
