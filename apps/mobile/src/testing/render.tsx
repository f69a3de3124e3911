import { http } from '@lcs/client/call';
import { queryClient } from '@lcs/client/queries';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';

// A busy machine can take longer than the default second to draw a screen.
configure({ asyncUtilTimeout: 20_000 });

export function renderInApp(element) {
  return render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>{element}</NavigationContainer>
    </QueryClientProvider>,
  );
}

/**
 * Answers the app's calls from `{'GET /wallet': (request) => reply}`. A handler refuses by throwing
 * `{code}`; a call with no handler finds the server unreachable.
 */
export function answerCalls(handlers) {
  http.defaults.adapter = async (config) => {
    const handler =
      handlers[`${config.method.toUpperCase()} ${config.url.replace(/^https?:\/\/[^/]+/, '')}`];
    if (!handler) throw new AxiosError('Network Error');
    try {
      return { status: 200, config, headers: {}, data: await handler(config) };
    } catch (refusal) {
      throw new AxiosError('Refused', undefined, config, undefined, {
        data: { message: '', ...refusal },
      });
    }
  };
}
