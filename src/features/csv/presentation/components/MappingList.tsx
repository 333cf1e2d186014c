import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, QueryContent, SectionHeader, Text} from '@/components/ui';
import {useEntryOptions} from '@/features/ledger/presentation/hooks/useEntryOptions';
import {groupBy} from '@/utils/collections';

import type {PlannedMapping} from '../../domain/importPlan';
import {listMappingTargets} from '../../domain/mappingTargets';
import type {NameGroup} from '../../domain/nameAliases';
import {MappingRow} from './MappingRow';

const GROUP_ORDER: NameGroup[] = ['expense', 'income', 'paymentMethod'];

interface MappingListProps {
  mappings: PlannedMapping[];
  onChangeTarget(mappingKey: string, targetId: string | null): void;
}

export function MappingList({
  mappings,
  onChangeTarget,
}: MappingListProps): ReactNode {
  const {t} = useTranslation();
  const optionsQuery = useEntryOptions();
  const mappingsByGroup = groupBy(mappings, mapping => mapping.group);
  const groups = GROUP_ORDER.filter(group => mappingsByGroup.has(group));

  return (
    <>
      <QueryContent query={optionsQuery} className="pt-3">
        {options =>
          groups.map((group, index) => (
            <Fragment key={group}>
              <SectionHeader
                title={t(`csvImport.groups.${group}`)}
                trailing={index === 0 && t('csvImport.mappingHint')}
              />
              <Card className="py-1">
                {mappingsByGroup.get(group)?.map(mapping => (
                  <MappingRow
                    key={mapping.key}
                    mapping={mapping}
                    targets={listMappingTargets(mapping, options, t)}
                    onSelect={targetId => onChangeTarget(mapping.key, targetId)}
                  />
                ))}
              </Card>
            </Fragment>
          ))
        }
      </QueryContent>
      <Text variant="caption" color="muted" className="px-1 pt-2">
        {t('csvImport.explanation')}
      </Text>
    </>
  );
}
