import type { Message } from '../../api/messages';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { MessageMetadata } from './MessageMetadata';

export function MessageCard({ message }: { message: Message }) {
  return (
    <Card isPadded>
      <MessageMetadata message={message} />
      <Text role="heading" variant="heading">
        {message.title}
      </Text>
      <Text selectable>{message.body}</Text>
    </Card>
  );
}
