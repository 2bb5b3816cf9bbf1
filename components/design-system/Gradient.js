import { LinearGradient } from 'expo-linear-gradient';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

export const Gradient = (props) => <LinearGradient start={LEFT} end={RIGHT} {...props} />;
