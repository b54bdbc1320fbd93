import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Icon} from 'common/Icon/Icon';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {THEME_SETTINGS} from 'services/settings/settingsSchema';
import {selectThemeSetting} from 'store/settings/settingsSelectors';
import {settingsChanged} from 'store/settings/settingsSlice';

const THEME_ICONS = {
  system: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export const AppearanceSettings = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentTheme = useSelector(selectThemeSetting);

  return (
    <ScrollPage>
      <ListGroup title={t('settings.theme')}>
        {THEME_SETTINGS.map(theme => (
          <ListRow
            key={theme}
            role="radio"
            aria-checked={theme === currentTheme}
            title={t(`settings.themes.${theme}`)}
            leading={<Icon name={THEME_ICONS[theme]} />}
            trailing={
              theme === currentTheme && <Icon name="check" color="accentText" />
            }
            onPress={() => dispatch(settingsChanged({theme}))}
          />
        ))}
      </ListGroup>
    </ScrollPage>
  );
};
