// react-native-maps has no web version, and a tile service would learn where the walker lives.
export { RouteSketch as RouteMap } from './RouteSketch'
