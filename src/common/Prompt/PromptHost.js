import {useState} from 'react';
import {Dialog} from 'common/Dialog/Dialog';
import {useEventListener} from 'hooks/useEventListener';
import {useServices} from 'hooks/useServices';

const PromptDialog = ({prompt, onFinish}) => {
  const [answer, setAnswer] = useState(null);
  const actions = prompt.choices.map(({id, label, variant}, index) => ({
    label,
    variant: variant ?? (index === 0 ? 'primary' : 'secondary'),
    onPress: () => setAnswer({id}),
  }));

  return (
    <Dialog
      isVisible={!answer}
      title={prompt.title}
      message={prompt.message}
      actions={actions}
      onClose={() => setAnswer({id: null})}
      onHidden={() => onFinish(answer.id)}
    />
  );
};

/** Shows the questions of `services.prompts`, one at a time. */
export const PromptHost = () => {
  const [queue, setQueue] = useState([]);
  useEventListener(useServices().prompts, 'prompt', prompt =>
    setQueue(prompts => [...prompts, prompt]),
  );

  const [prompt] = queue;
  const finishPrompt = choiceId => {
    setQueue(prompts => prompts.filter(({id}) => id !== prompt.id));
    prompt.resolve(choiceId);
  };

  return (
    prompt && (
      <PromptDialog key={prompt.id} prompt={prompt} onFinish={finishPrompt} />
    )
  );
};
