import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ChecklistItem } from '../../api/checklist';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { useTextRules } from '../../hooks/useTextRules';
import { MAX_LABEL_LENGTH } from '../../store/checklist/collection';
import { addChecklistItem, updateChecklistItem } from '../../store/checklist/thunks';
import { CategoryPicker } from './CategoryPicker';

interface ItemSheetProps {
  tripId: string;
  /** Omitted when adding an item. */
  item?: ChecklistItem;
  categories: string[];
  onDelete(item: ChecklistItem): void;
  onClose(): void;
}

export function ItemSheet({ tripId, item, categories, onDelete, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buildRules = useTextRules();
  const defaultCategory = t('checklist.defaultCategory');
  const [category, setCategory] = useState<string | null>(item?.category ?? defaultCategory);
  const form = useForm({ defaultValues: { label: item?.label ?? '', newCategory: '' } });

  const { submitForm } = useSubmission(form, ({ label, newCategory }) => {
    const values = { label: label.trim(), category: category ?? matchCategory(newCategory.trim()) };
    dispatch(item ? updateChecklistItem(item.id, values) : addChecklistItem(tripId, values));
    onClose();
  });

  function matchCategory(name: string): string {
    return (
      categories.find(existingName => existingName.toLowerCase() === name.toLowerCase()) ?? name
    );
  }

  return (
    <Sheet
      title={t(item ? 'checklist.editItem' : 'checklist.addItem')}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}>
      <FormField
        form={form}
        name="label"
        label={t('checklist.label')}
        rules={buildRules(MAX_LABEL_LENGTH, t('checklist.missingLabel'))}
        autoFocus={!item}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <CategoryPicker
        categories={[...new Set([defaultCategory, ...categories])]}
        value={category}
        onChange={setCategory}
      />
      {category === null && (
        <FormField
          form={form}
          name="newCategory"
          label={t('checklist.categoryName')}
          rules={buildRules(MAX_LABEL_LENGTH, t('checklist.missingCategory'))}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
      <ButtonRow>
        {item && (
          <Button
            variant="danger"
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={() => onDelete(item)}
          />
        )}
        <Button label={t('common.save')} onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
