import type {Contact} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CallButton} from '../../components/ui/CallButton';
import {Body} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

export function ContactLine({contact}: {contact: Contact}): ReactElement {
  return (
    <View style={[layout.wrap, layout.spread]}>
      <Body style={layout.shrink}>{contact.label}</Body>
      <CallButton phone={contact.phone} />
    </View>
  );
}
