import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {EmptyState} from 'common/EmptyState/EmptyState';
import {SearchField} from 'common/TextField/SearchField';
import {useLayout} from 'hooks/useLayout';
import {useOverlayState} from 'hooks/useOverlayState';
import {getNameKey} from 'services/files/fileNames';
import {RAIL_WIDTH} from 'theme/tokens';
import {ProjectCard} from './ProjectCard';
import {ProjectMenu} from './ProjectMenu';
import {useStyles} from './styles';
import {TransferCard} from './TransferCard';

const MIN_COLUMN_WIDTH = 320;

export const ProjectGrid = ({projects, transfers}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, isCompact} = useLayout();
  const [query, setQuery] = useState('');
  const menu = useOverlayState();

  const columnCount = Math.max(
    1,
    Math.floor((width - (isCompact ? 0 : RAIL_WIDTH)) / MIN_COLUMN_WIDTH),
  );
  const matchingProjects = projects.filter(({name}) =>
    getNameKey(name).includes(getNameKey(query.trim())),
  );

  const renderCard = ({item}) => (
    <View style={[styles.cell, {width: `${100 / columnCount}%`}]}>
      {transfers.includes(item) ? (
        <TransferCard transfer={item} />
      ) : (
        <ProjectCard
          project={item}
          onOpenMenu={anchor => menu.open({project: item, anchor})}
        />
      )}
    </View>
  );

  return (
    <>
      <View style={isCompact ? styles.compactSearch : styles.wideSearch}>
        <SearchField
          label={t('projects.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        key={columnCount}
        numColumns={columnCount}
        data={[...transfers, ...matchingProjects]}
        keyExtractor={item => item.id}
        renderItem={renderCard}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isCompact ? styles.compactGrid : styles.wideGrid}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('projects.noMatchTitle')}
            message={t('projects.noMatchMessage', {query})}
          />
        }
      />
      {menu.subject && (
        <ProjectMenu
          {...menu.subject}
          isVisible={menu.isVisible}
          onClose={menu.close}
        />
      )}
    </>
  );
};
