import {ShelfLifeScreen} from './screens/ShelfLifeScreen';

export const SHELF_LIFE_ROUTES = {ShelfLife: ShelfLifeScreen};
