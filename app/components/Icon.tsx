import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import {useColors, type ColorRole} from '../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = ({name, color = 'text', size = 24}: IconProps) => {
  const colors = useColors();
  return (
    <IconOutline
      name={name}
      color={colors[color]}
      size={size}
      allowFontScaling={false}
      aria-hidden
    />
  );
};
