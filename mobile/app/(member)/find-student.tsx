export { StudentSearch as default } from '@/components/admin/students/student-search';
