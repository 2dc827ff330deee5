import ChoiceGroup from './ChoiceGroup';
import PanelButton from './PanelButton';

export const DEVICE_SIZES = {
    small: {label: 'Small phone', width: 360, height: 640},
    phone: {label: 'Phone', width: 390, height: 844},
    tablet: {label: 'Tablet', width: 820, height: 1180}
};

const SIZE_OPTIONS = Object.entries(DEVICE_SIZES).map(([value, {label}]) => ({
    value,
    label
}));

const DeviceToolbar = ({sizeName, onSizeChange, onRotate}) => (
    <div className="toolbar">
        <ChoiceGroup
            label="Device"
            options={SIZE_OPTIONS}
            value={sizeName}
            onChange={onSizeChange}
        />
        <PanelButton
            icon="phone-rotate-landscape"
            label="Rotate"
            onClick={onRotate}
        />
    </div>
);

export default DeviceToolbar;
