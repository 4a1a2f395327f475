CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.accounts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email_hash text NOT NULL
);
CREATE TABLE public.activation_intents (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ticket_id uuid NOT NULL,
    deadline bigint NOT NULL
);
CREATE TABLE public.allowances (
    key text NOT NULL,
    spent integer NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.backups (
    account_id uuid NOT NULL,
    ciphertext text,
    version integer NOT NULL
);
CREATE UNLOGGED TABLE public.publications (
    cluster text NOT NULL,
    topic text NOT NULL,
    version text NOT NULL,
    body bytea NOT NULL
);
CREATE TABLE public.raildata_accounts (
    account text NOT NULL,
    usage json NOT NULL
);
CREATE TABLE public.recorded_runs (
    railway text NOT NULL,
    train text NOT NULL,
    number text NOT NULL,
    service_date date NOT NULL,
    seen_at bigint NOT NULL,
    cancelled boolean NOT NULL,
    stops json NOT NULL
);
CREATE TABLE public.recoveries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    account_id uuid NOT NULL,
    claim_hash text NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.secret_checks (
    name text NOT NULL,
    value text NOT NULL
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    account_id uuid NOT NULL,
    sealed_email text NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at bigint NOT NULL
);
CREATE TABLE public.tickets (
    account_id uuid NOT NULL,
    id uuid NOT NULL,
    source text NOT NULL,
    revision integer NOT NULL,
    sealed text NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '3e9d9204e9079a00cf9f9278c9c1e7ef1a5da6de2f132792f6c79ef00f785d3e', 1799217880675);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '16d72a0a64920deb1b6a259024fefd66806f78add58962d7cdc729e0575d7430', 1799218410241);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '0ed63b1476fd6245970ecf7fcce599b069843ec9fcf706939359bf665eaa5dd9', 1799218701131);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, 'f8de0b105783c7ec0260c81ec08b69a6a51d95e31d98fc3ed78123f12e6c51a6', 1799228876541);
INSERT INTO public.accounts VALUES ('d00080d6-095e-4644-ad2b-b0b55f716d23', 'd05e0a33ad509e0efb8495d20af254f0a49faec251cb5d84fda223c3fe8126e7');
INSERT INTO public.activation_intents VALUES ('482c06b1-45e6-4c9d-8609-abea38785de6', 'dba46e3e-8886-8506-ad9b-64e5c9738466', 1801233020000);
INSERT INTO public.activation_intents VALUES ('7a4b5906-ba16-4148-b702-3d145522d409', '5ce8280b-461b-83a3-a215-4678925eebee', 1801233020000);
INSERT INTO public.allowances VALUES ('8c46d6992d9b4522a92c76a972e47d6dfa356a11457558b6fa59140c540149bc', 0, 1801233900000);
INSERT INTO public.allowances VALUES ('ee1747ef0c0d767585e44afc58a66dee6e7dee68d4a3eaf9aaeef3d5c2be2606', 0, 1801319400000);
INSERT INTO public.allowances VALUES ('36cfd8fa0c5ed9a8aa760c6a10dff0a8032237ea984c54cb38c11fb441a59fba', 0, 1801233900000);
INSERT INTO public.allowances VALUES ('c0ba17c3f796219692cea3f1edf01e51e212b82c57f8c61e892877bc9844dfaf', 1, 1801233900000);
INSERT INTO public.allowances VALUES ('540d05ce275371c89227c52e5d01eb3975c2f19b127136a5bdf241a3c6c8c486', 0, 1801233900000);
INSERT INTO public.allowances VALUES ('c6bcd06ecad1e8c6985383ab9d23ee436d310563aed705d0ce53f08766698245', 0, 1801233900000);
INSERT INTO public.allowances VALUES ('5881897ece51522a4a0345ce9474261f99b3a2d94ce3e0224aa3cbd405587144', 7, 1801233060000);
INSERT INTO public.allowances VALUES ('1f9c7912036b112b56204daa13fdd8cbaf8e0453591a657653d2f6813a98ffcc', 5, 1801233900000);
INSERT INTO public.allowances VALUES ('81df9799cecdf601403d85e94b137195649817e40229f0fc7d667f4797436b21', 5, 1801319400000);
INSERT INTO public.backups VALUES ('d00080d6-095e-4644-ad2b-b0b55f716d23', 'c2VhbGVkIG9uIHRoZSBwaG9uZQ==', 1);
INSERT INTO public.publications VALUES ('f23fb425260ed94c708d23985332760ed77f867cf289b6d610f947e33e68d180', 'timetable', '2b05f264df6c', '\x1f8b08000000000004039555cd8bdb46147f923d92bd11490321b037f7d5145f964a767721bb177f113084a5780df6164199954659b1b2c6d58cb331cea17f409343124abba7f6d653e9b1e79c9d43a185fe27eda969469253dbb861fb606ccf9bdffbcdfb1cbfb9c5d1647e28431ea3553fb3f783fac1a77e70e0e10e7dc8626f764cc70cad0113b2d2a7617449675892e1987dce63861fb4c62c093dfac931bbfce2942717580ec244c82e950c77ea76dddeb39d3ddbc15244ffd536eeed39f5bd868356c4f9459b7a175d3a133d1d4b4252e58968191cf5d047ad85c55839503ec94e2a2d2c44541e432add2616221ef75e68684661cc7abe6869a8f5aba0cd49ced0de6468670caf178bc5c2ba0e436793a193315c7df75676afc3d0dd64e8660c81928fafc330dc6418ae44f1e03a0ca34d8651c6d048e5bd0c553090a8fc8a969667b59fb3190fc29855fa5816e73c9169af687d241e8f7882e647b6ddb8d73a9817aba02111924f44cb7c57d9725eed5e5ae7d224a232e0c9d89e17de956e15d2c62d900eae423adb20dd3548771b64b406196d839cae414eb741866b90e11aa40a261a099fcab51c1a59d3a2d69feb2a4525c19247a197614a978c5df86a30fed6b018247c9c76fd57bfffda445df26cf3e71f4ddc618f3d3649e7e628d5367ffaad79ff50cfd32ed963293892b39964c2d570e038b6b31ca7eec9a0e1d88dc1be63ef2f754334cef834f6854b6a6acc740020007013006e01c06d00b8030077016017001000e63a12998413c1d1cc837089954d69f689240d7f535bf6c38479ca7997586f56048d8031bfe7e706450030d465463c1d9fb1c4259696fb652af50d9f0919c6e9f3e1124bf9ac56499d11714e27cc25560100962b7fa93a348a56ae48f1658f4651874f63e9124b5dac9662534c61a0b4ab91cd7790280bc1b120d8972ea929cf145edda56cff6b8f453513799a57418a5e19aab42b122569f4264d92f0118d5c52fbfe6b80bf9e01fcf8e26d2dbe01183c0578f23cdb8fbe05f8f90ae0971f00b0ecb3094de43461ffc7caa09ec784ea8165c636bf9553ab3a2c9d33ea8bf061ec92da4a25dffb736ee08db43c9ff13096c2356b009536c0cb578d46a57db5fbf2551064fbd78ba5fec3f43cb76ba7ad7a84da494bef41ef4e15f4431d6fa69c3d5fb467ea853a42adaffe194eaaa01deaf3dbff00273a5e7cf7060000');
INSERT INTO public.publications VALUES ('f23fb425260ed94c708d23985332760ed77f867cf289b6d610f947e33e68d180', 'live', 'cf61837c-f2fa-4f43-bc76-8e65f0d04479', '\x1f8b080000000000040345c9410ac2301040d1a0364610bcc3e0014ad12e74d565b75e406233a19134539289507278856edc3dfeff9e08f6681c3b0a706c5ef5d536edc5d8760095829ed3484c202da2e9b806e5dd071f39a4fb4d80d41e23a74e9c85808ab5f70bc17ed23c8c687a01953666c521877f5594d9685e878af8c66175a9ca0ee44cde632450563b9f23a65e809c70a2b83ccba66c7fa65d3a29af000000');
INSERT INTO public.raildata_accounts VALUES ('rider at 127.0.0.1', '{"day":"2027-01-29","calls":1250,"tokens":1,"token":"made-up-token","askedAt":1801233000000}');
INSERT INTO public.recorded_runs VALUES ('gtfs:Test Railway', '101', '101', '2027-01-28', 1801150860000, false, '[{"stationId":"A","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801148400,"arrived":1801148400,"left":1801148400,"track":"3"},{"stationId":"B","listed":true,"outcome":"skipped","toldSkip":true,"scheduled":1801149000,"arrived":null,"left":null,"track":null},{"stationId":"C","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801150200,"arrived":1801150200,"left":1801150200,"track":null},{"stationId":"D","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801150800,"arrived":1801150800,"left":1801150800,"track":null}]');
INSERT INTO public.recorded_runs VALUES ('gtfs:Test Railway', '101', '101', '2027-01-26', 1800978060000, false, '[{"stationId":"A","listed":true,"outcome":"served","toldSkip":false,"scheduled":1800975600,"arrived":1800975600,"left":1800975600,"track":"3"},{"stationId":"B","listed":true,"outcome":"skipped","toldSkip":true,"scheduled":1800976200,"arrived":null,"left":null,"track":null},{"stationId":"C","listed":true,"outcome":"served","toldSkip":false,"scheduled":1800977400,"arrived":1800977400,"left":1800977400,"track":null},{"stationId":"D","listed":true,"outcome":"served","toldSkip":false,"scheduled":1800978000,"arrived":1800978000,"left":1800978000,"track":null}]');
INSERT INTO public.recorded_runs VALUES ('gtfs:Test Railway', '101', '101', '2027-01-27', 1801064460000, false, '[{"stationId":"A","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801062000,"arrived":1801062000,"left":1801062000,"track":"3"},{"stationId":"B","listed":true,"outcome":"skipped","toldSkip":true,"scheduled":1801062600,"arrived":null,"left":null,"track":null},{"stationId":"C","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801063800,"arrived":1801063800,"left":1801063800,"track":null},{"stationId":"D","listed":true,"outcome":"served","toldSkip":false,"scheduled":1801064400,"arrived":1801064400,"left":1801064400,"track":null}]');
INSERT INTO public.recoveries VALUES ('581a80fc-931d-489f-8357-44a3c10763ad', 'd00080d6-095e-4644-ad2b-b0b55f716d23', '88f6a7be0c8f749cfa85e069e704363e5b9b1223f410faeac70dcf4d3825c4f1', 1801319400000);
INSERT INTO public.recoveries VALUES ('5492c268-3a5b-492c-ab63-fb2ee7e305e0', 'd00080d6-095e-4644-ad2b-b0b55f716d23', '228388fb5619913dff153f210dcad66a7c52d3db1908ea3102360de4f8f954b4', 1801319400000);
INSERT INTO public.sessions VALUES ('34f5530b830b8e0baf189d0c44cf5fe8c0fbad8d5eb1a472a132c02b88b97947', 'd00080d6-095e-4644-ad2b-b0b55f716d23', 'SnaCpqdtLf-iF4yHKhNmBx2bKdB1S8xCkdcUH7KFhiWxU-i1GdE7wt3pdi7aDJ4', 1832769000000);
INSERT INTO public.sign_in_codes VALUES ('f73acfb9728897a2e18c2ec677efd4c5408e062ad9f299d89db4c3a4e3791e5b', 'fed53cc998bf2d5f7a5967042eb51664c97118763b934e93d85f8011d1d5cdd1', 0, 1801233600000);
INSERT INTO public.tickets VALUES ('d00080d6-095e-4644-ad2b-b0b55f716d23', '5ce8280b-461b-83a3-a215-4678925eebee', 'Recovery', 1, 'UEVgySZKIZ3GOJswuOvPjGqvpOm_uL612mXD7f6_wau6K_2_vWgOkAMtDXpQ-B97wxMMGsyLss6sJvC9MjcSX8S7BuKOnzDPioRtXfCjS7sthti8JBSh55-C-AGNicc8DO-FSN2GZSJIf3TxWeXhjjBk48rUPvWw2FaTb1yZOJjOkkqeVcPO26FSoPGalRdRLHhXAmmGJffAq-mJBE6mx2o2aga_uvt0MO0eVbovYbIEU62xXqLzFmRgTcjpt2b3tskatkyWXIY3hP9r41jsWh1_SM2iv04na4xKHii6XnzAE5E0gg2joWddNtb1fv_KKOyH8xrqabBe4Evft8kyddvV-qpAGgPJW1pWar503w91DmBcAlLOrBS0pi0olEyV4Nc9ejjsfMTUG0mIxxTkMYfHYrMSUpd73CvHVQzF9IKlkIM_GfSbXgGLGTqJZmrTzfJegUa-_IqvIdbPPlZhYvXEr5xg6qdLAH9cxaxS595XyG1BxbPi9URiacWjgZVLXFTWiJT2kRw32UbSYyr_tGWMLlX-kz8');
INSERT INTO public.tickets VALUES ('d00080d6-095e-4644-ad2b-b0b55f716d23', 'dba46e3e-8886-8506-ad9b-64e5c9738466', 'Recovery', 2, 'B1IQJ-hqQsyHZd6SIthhqJa0mr4eG93zFInVXOkooSF26zDzptLIPkgZj4vG7m5-q-S70-C5y3PvdSfsa7zA1yxaOT1NjoLk_6Kguw2VEeLEsbySqBxsf-QgVwP7mDpVpnfL0FrefQn0N7NACRsrwghTdzqEsJYFe5xMA7T8D7xvssF2HdPFlJrXB1pnI79yeagdLph9f23ezcP3h-HlO9-6in4aVaqdYC31y6XyW_joo2Yq70DxyzqMD0Jn-GzqLjJVtus7XAXvDykzEPwmT82_ZzGVkUUoIMXqYmLi8EmZPlBVz2eiaHNSFaGElptWRyv_mKwQipBBJ9voza89bGin1ZJnU9zBKxtlS7j5dnOZ7K_SCLzTwJREcU4-ZOZ18G4xfKYcNw3IPMj-7WmM-2JJYnxZJzsSZSdiOAs0tPwXXcU14P0mOQ4sb-txVzC2ijFqeN2m7VUcF4-G04HSAAUU4QJPzKl0ckqVt4AN9Lh2aq0hNltJtNTcLgT_SRbEfqikkLPTF4Icm2UyKqJTD7CDAtEw38A23vdFI06Qm_Vis--yW6WfAexeoXb8wIr67v9JMHGyb-gIO7dfmCaB2PvKzo4OdPozTA');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 4, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT "accounts_emailHash_unique" UNIQUE (email_hash);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activation_intents
    ADD CONSTRAINT activation_intents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.allowances
    ADD CONSTRAINT allowances_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.backups
    ADD CONSTRAINT backups_pkey PRIMARY KEY (account_id);
ALTER TABLE ONLY public.publications
    ADD CONSTRAINT publications_cluster_topic_pk PRIMARY KEY (cluster, topic);
ALTER TABLE ONLY public.raildata_accounts
    ADD CONSTRAINT raildata_accounts_pkey PRIMARY KEY (account);
ALTER TABLE ONLY public.recorded_runs
    ADD CONSTRAINT recorded_runs_railway_train_service_date_pk PRIMARY KEY (railway, train, service_date);
ALTER TABLE ONLY public.recoveries
    ADD CONSTRAINT recoveries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.secret_checks
    ADD CONSTRAINT secret_checks_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash);
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_account_id_id_pk PRIMARY KEY (account_id, id);
CREATE INDEX activation_intents_ticket_id_index ON public.activation_intents USING btree (ticket_id);
CREATE INDEX recorded_runs_by_date ON public.recorded_runs USING btree (railway, service_date);
CREATE INDEX recoveries_account_id_index ON public.recoveries USING btree (account_id);
CREATE INDEX sessions_account_id_index ON public.sessions USING btree (account_id);
ALTER TABLE ONLY public.backups
    ADD CONSTRAINT backups_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recoveries
    ADD CONSTRAINT recoveries_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tickets
    ADD CONSTRAINT tickets_account_id_accounts_id_fk FOREIGN KEY (account_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
