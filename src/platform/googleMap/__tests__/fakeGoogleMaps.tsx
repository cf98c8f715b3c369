import { Component } from 'react';
import { View } from 'react-native';
import type { Camera, MapViewProps } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';

export const Marker = (props: object) => <View testID="marker" {...props} />;
export const Polyline = (props: object) => <View testID="polyline" {...props} />;
export const Circle = (props: object) => <View testID="circle" {...props} />;

/** Stands in for react-native-maps' view. As there, an order keeps the fields that it omits. */
export default class FakeMapView extends Component<MapViewProps, { isReady: boolean }> {
  override state = { isReady: false };
  camera = this.props.initialCamera!;
  orders: (Partial<Camera> & { duration?: number })[] = [];

  getCamera = async () => this.camera;
  setCamera = (changes: Partial<Camera>) => this.animateCamera(changes);

  animateCamera(changes: Partial<Camera>, options?: { duration?: number }) {
    this.orders.push({ ...changes, ...options });
    this.camera = { ...this.camera, ...changes };
  }

  becomeReady() {
    this.setState({ isReady: true }, () => this.props.onMapReady?.());
  }

  override render() {
    return <View>{this.state.isReady && this.props.children}</View>;
  }
}
