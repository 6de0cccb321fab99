// react-native-maps throws when a browser imports it.
export { RouteOutline as GoogleMap } from './RouteOutline';
