import {Component} from 'react';
import {View} from 'react-native';

export default class PagerView extends Component {
  setPage = position => this.props.onPageSelected?.({nativeEvent: {position}});

  setPageWithoutAnimation = this.setPage;

  render() {
    return <View>{this.props.children}</View>;
  }
}
