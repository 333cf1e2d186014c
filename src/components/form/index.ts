export {ColorField, IconField} from './AppearanceFields';
export {Checkbox} from './Checkbox';
export {
  ControlledAmountField,
  ControlledDateField,
  ControlledSelectField,
  ControlledTextField,
} from './ControlledFields';
export {DateField} from './DateField';
export {DeleteRecordSheet} from './DeleteRecordSheet';
export {Field, FieldError, getControlClasses, type FieldProps} from './Field';
export {FieldValue} from './FieldValue';
export {FormScreen} from './FormScreen';
export {OptionPicker} from './OptionPicker';
export {SearchField} from './SearchField';
export {SelectField} from './SelectField';
export {SelectRow} from './SelectRow';
export {SheetActions} from './SheetActions';
export {Switch, SwitchRow} from './SwitchRow';
export {TextField} from './TextField';
export {useUnsavedChangesGuard} from './useUnsavedChangesGuard';
