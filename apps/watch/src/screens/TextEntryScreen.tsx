import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useTextEntrySessionRef } from '../components/keyboard/TextEntryProvider';

export function TextEntryScreen(): ReactElement {
  const navigation = useNavigation();
  const [session] = useState(useTextEntrySessionRef().current);
  return (
    <TextInput
      aria-label={session?.label}
      defaultValue={session?.initialText}
      onSubmitEditing={({ nativeEvent }) => {
        navigation.goBack();
        session?.onSubmit(nativeEvent.text);
      }}
    />
  );
}
