// Unistyles swaps every imported View for its own, which in a browser rewrites the whole style
// sheet for each new transform and knows no 'box-none'. These are React Native's, for plain styles.
export { Animated as BareAnimated, View as BareView } from 'react-native';
