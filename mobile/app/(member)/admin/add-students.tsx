export { PasteForm as default } from '@/components/admin/paste/paste-form';
