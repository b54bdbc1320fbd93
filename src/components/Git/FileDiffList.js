import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {SectionTitle} from 'common/List/ListGroup';
import {FileDiff} from './FileDiff';
import {useStyles} from './styles';

const EXPANDED_FILE_COUNT = 5;

const renderFile = ({item, index}) => (
  <FileDiff change={item} isInitiallyCollapsed={index >= EXPANDED_FILE_COUNT} />
);

/** The diffs of the FileChanges `files`, below the children. FlatList, since a recycled row would keep another file's state. */
export const FileDiffList = ({files, children}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <FlatList
      data={files}
      keyExtractor={file => file.path}
      renderItem={renderFile}
      contentContainerStyle={styles.detail}
      ListHeaderComponent={
        <View style={styles.detailHeader}>
          {children}
          <SectionTitle>
            {t('git.filesChanged', {count: files.length})}
          </SectionTitle>
        </View>
      }
    />
  );
};
