import {createStore} from 'idb-keyval';

export const databaseStore = createStore('okatte-database', 'chunks');
export const fileStore = createStore('okatte-files', 'entries');
