export { DrawnAroundMap as AroundMap, DrawnCityMap as CityMap } from './DrawnMap';
