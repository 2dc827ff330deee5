/** A row of exclusive choices. `options` are `{value, label}`. */
const ChoiceGroup = ({label, options, value, onChange}) => (
    <div className="field" role="group" aria-label={label}>
        <span className="field-label">{label}</span>
        <div className="choices">
            {options.map(option => (
                <button
                    key={option.label}
                    type="button"
                    aria-pressed={option.value === value}
                    onClick={() => onChange(option.value)}>
                    {option.label}
                </button>
            ))}
        </div>
    </div>
);

export default ChoiceGroup;
