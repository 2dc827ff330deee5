import {useContext} from 'react';

import ApplicationContext from './ApplicationContext';

export default function useServices() {
    return useContext(ApplicationContext).services;
}
