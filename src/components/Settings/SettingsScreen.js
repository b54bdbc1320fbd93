import {useTranslation} from 'react-i18next';
import {IconTile} from 'common/Icon/IconTile';
import {ListGroup} from 'common/List/ListGroup';
import {ListRow} from 'common/List/ListRow';
import {ScrollPage} from 'common/Screen/ScrollPage';
import {ListDetailNavigator} from 'navigation/ListDetailNavigator';
import {SETTINGS_SECTIONS} from './sections';

const getSection = sectionId =>
  SETTINGS_SECTIONS.find(({id}) => id === sectionId);

const SectionList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  return (
    <ScrollPage>
      <ListGroup>
        {SETTINGS_SECTIONS.map(({id, titleKey, icon, color}) => (
          <ListRow
            key={id}
            title={t(titleKey)}
            leading={<IconTile name={icon} color={color} size={34} />}
            hasChevron={!selectedId}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListGroup>
    </ScrollPage>
  );
};

const SectionDetail = ({itemId}) => {
  const {Component} = getSection(itemId);
  return <Component />;
};

export const SettingsScreen = () => {
  const {t} = useTranslation();
  return (
    <ListDetailNavigator
      title={t('settings.title')}
      defaultItemId={SETTINGS_SECTIONS[0].id}
      getItemTitle={sectionId => t(getSection(sectionId).titleKey)}
      List={SectionList}
      Detail={SectionDetail}
    />
  );
};
