import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../styles/tokens.js';

export const loadIconFont = () => Ionicons.loadFont();

/** Decoration only: the control around it carries the spoken label. */
const Icon = ({ name, size = 22, color = colors.text }) => (
  <Ionicons name={name} size={size} color={color} aria-hidden />
);

export default Icon;
