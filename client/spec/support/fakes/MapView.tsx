import {Component} from 'react';
import {Pressable, View} from 'react-native';

const widthOverHeight = 0.75;

export default class MapView extends Component {
  componentDidMount() {
    this.animateToRegion(this.props.initialRegion);
  }

  /** A real map widens the region to its own shape. */
  animateToRegion(region) {
    const longitudeDelta = Math.max(region.longitudeDelta, region.latitudeDelta * widthOverHeight);
    const latitudeDelta = longitudeDelta / widthOverHeight;
    this.props.onRegionChangeComplete({...region, longitudeDelta, latitudeDelta}, {});
  }

  render() {
    return <View testID="map">{this.props.children}</View>;
  }
}

export const Marker = Pressable;
