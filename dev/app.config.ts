import { join } from 'node:path';
import { getConfig } from 'expo/config';

export default getConfig(join(__dirname, '../mobile'), { isPublicConfig: true }).exp;
