import {phoneNumbersIn, type Contact} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CallButton} from '../../components/ui/CallButton';
import {Body, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

export function ContactLine({contact}: {contact: Pick<Contact, 'label' | 'phone'>}): ReactElement {
  const {label, phone} = contact;
  const fitsOneButton = phoneNumbersIn(phone)[0]?.text === phone;
  return (
    <View style={[layout.wrap, layout.spread]}>
      <View style={layout.shrink}>
        <Body>{label}</Body>
        {!fitsOneButton && <Muted selectable>{phone}</Muted>}
      </View>
      <View style={[layout.wrap, layout.shrink]}>
        <CallButton phone={phone} />
      </View>
    </View>
  );
}
