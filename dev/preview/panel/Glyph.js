import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const Glyph = ({name}) => (
    <span className="glyph" aria-hidden>
        {String.fromCodePoint(glyphs[name])}
    </span>
);

export default Glyph;
