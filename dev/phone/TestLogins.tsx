import { useQuery } from '@tanstack/react-query';
import { create } from 'axios';
import { Avatar, Notice, Row, RowGroup } from '@/components/ui';
import { accountApi } from '@/services/account.api';
import { API_URL } from '@/services/api';
import { TEST_LOGINS } from '../server/test-logins';

const devServer = create({ baseURL: API_URL.replace(/api$/, 'dev') });

async function signInAs(handle: string) {
  const { data } = await devServer.post<{ token: string }>('/login', { handle });
  await accountApi.adoptToken(data.token);
}

/** One tap signs in to the demo company. For any other address, the mailed code is shown. */
export function TestLogins({ codeSentTo }: { codeSentTo: string | null }) {
  const { data: mail } = useQuery({
    queryKey: ['mailbox', codeSentTo],
    queryFn: async () =>
      (await devServer.get<{ code: string }>('/mailbox', { params: { identity: codeSentTo } }))
        .data,
    enabled: codeSentTo !== null,
    refetchInterval: 1000,
  });
  if (codeSentTo !== null) {
    return (
      mail && (
        <Notice
          tone="info"
          icon="mail"
          lead={mail.code}
          message="is the code. The demo sends no mail."
        />
      )
    );
  }
  return (
    <RowGroup>
      {TEST_LOGINS.map(({ handle, name, role, scene }) => (
        <Row
          key={handle}
          picture={<Avatar name={name} />}
          title={`Try the demo as ${name}`}
          detail={`${role} · ${scene}`}
          onPress={() => signInAs(handle)}
        />
      ))}
    </RowGroup>
  );
}
