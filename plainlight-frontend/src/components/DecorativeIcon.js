import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

/** Paper's icon, hidden from screen readers: the control around an icon carries the label. */
export default function DecorativeIcon({ name, color, size }) {
    return <MaterialCommunityIcons aria-hidden name={name} color={color} size={size} style={{ lineHeight: size }} />;
}
