import {useState} from 'react';
import {useTranslation} from 'react-i18next';

/** The state of a search box that the header's `searchAction` opens and closes. */
export default function useSearchBox() {
    const {t} = useTranslation();
    const [isSearching, setIsSearching] = useState(false);
    const [search, setSearch] = useState('');

    const closeSearch = () => {
        setIsSearching(false);
        setSearch('');
    };

    const searchAction = isSearching
        ? {
              icon: 'magnify-close',
              label: t('Close the search'),
              onPress: closeSearch
          }
        : {
              icon: 'magnify',
              label: t('Search'),
              onPress: () => setIsSearching(true)
          };

    return {isSearching, search, setSearch, closeSearch, searchAction};
}
