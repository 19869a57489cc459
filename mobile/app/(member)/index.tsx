export { HomeRedirect as default } from '@/features/common/shell/HomeRedirect';
