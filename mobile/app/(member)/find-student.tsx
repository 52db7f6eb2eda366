export { StudentSearch as default } from '@/components/admin/student-search';
