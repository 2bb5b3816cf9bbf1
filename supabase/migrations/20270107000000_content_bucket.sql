-- Anyone may read published content. With no policy, only the secret key can write it.
insert into storage.buckets (id, name, public)
values ('content', 'content', true)
on conflict (id) do nothing;
