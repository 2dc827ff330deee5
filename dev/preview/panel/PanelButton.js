import Glyph from './Glyph';

const PanelButton = ({icon, label, variant, ...props}) => (
    <button type="button" className={['button', variant].join(' ')} {...props}>
        <Glyph name={icon} />
        {label}
    </button>
);

export default PanelButton;
