import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { Shell } from './components/Shell';
import { Loaded } from './components/ui/Loaded';
import { SESSION_KEY } from './lib/query';
import { SignIn } from './pages/SignIn';
import { SECTIONS } from './sections';
import { fetchOperator } from './services/session.service';

export function App(): ReactNode {
  const session = useQuery({ queryKey: SESSION_KEY, queryFn: fetchOperator });
  return (
    <Loaded query={session}>
      {(operator) => {
        if (!operator) return <SignIn />;
        const sections = SECTIONS[operator.role];
        return (
          <Routes>
            {sections.map((section) => (
              <Route
                key={section.name}
                path={section.name}
                element={<Shell operator={operator} current={section} />}
              />
            ))}
            <Route path="*" element={<Navigate to={`/${sections[0]?.name}`} replace />} />
          </Routes>
        );
      }}
    </Loaded>
  );
}
