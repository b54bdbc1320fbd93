import {useMemo} from 'react';
import {useServices} from 'hooks/useServices';
import {GUIDE_PAGES} from 'localization/en/docs/guidePages';
import {createReferencePages} from 'localization/en/docs/referencePages';

/** Returns the pages as `{guide, reference}` lists, and `getPage(id)`. */
export function useDocsPages() {
  const {platform} = useServices().nativeModules;
  return useMemo(() => {
    const reference = createReferencePages(platform);
    const getPage = pageId =>
      [...GUIDE_PAGES, ...reference].find(({id}) => id === pageId);
    return {guide: GUIDE_PAGES, reference, getPage};
  }, [platform]);
}
