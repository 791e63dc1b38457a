import {useEffect} from 'react';

import {phone} from '../phone';

export const DateTimePickerAndroid = {
  open(props) {
    phone.datePicker = props;
  },
};

export default function DateTimePicker(props) {
  useEffect(() => {
    phone.datePicker = props;
    return () => {
      if (phone.datePicker === props) phone.datePicker = null;
    };
  });
  return null;
}
