import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FormScreen} from '@/components/form';
import {QueryScreen} from '@/components/ui';

import {FixedRuleFields} from '../components/FixedRuleFields';
import {PostingPreview} from '../components/PostingPreview';
import {ScheduleFields} from '../components/ScheduleFields';
import {useFixedCosts, type FixedCosts} from '../hooks/useFixedCosts';
import {useFixedRuleForm} from '../hooks/useFixedRuleForm';

interface FixedRuleFormProps extends FixedCosts {
  title: string;
  ruleId: string | undefined;
}

function FixedRuleForm({
  title,
  ruleId,
  rules,
  entryOptions,
}: FixedRuleFormProps): ReactNode {
  const savedRule = rules.find(({id}) => id === ruleId) ?? null;
  const [initialRule] = useState(savedRule);
  // The screen is still closing after the rule is deleted.
  const rule = savedRule ?? initialRule;
  const {control, submitForm, confirmDelete} = useFixedRuleForm(
    rule,
    entryOptions,
  );

  return (
    <FormScreen
      title={title}
      footer={<PostingPreview control={control} rule={rule} />}
      onSave={submitForm}
      onDelete={rule ? () => confirmDelete(rule) : undefined}>
      <FixedRuleFields control={control} entryOptions={entryOptions}>
        <ScheduleFields control={control} rule={rule} />
      </FixedRuleFields>
    </FormScreen>
  );
}

export function FixedRuleFormScreen({
  route,
}: StaticScreenProps<{ruleId: string} | undefined>): ReactNode {
  const {t} = useTranslation();
  const query = useFixedCosts();
  const ruleId = route.params?.ruleId;
  const title = t(ruleId ? 'fixedCosts.edit' : 'fixedCosts.new');
  return (
    <QueryScreen query={query} title={title}>
      {fixedCosts => (
        <FixedRuleForm
          key={ruleId}
          title={title}
          ruleId={ruleId}
          {...fixedCosts}
        />
      )}
    </QueryScreen>
  );
}
